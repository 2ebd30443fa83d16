import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { dayOf } from '../../domain/due';
import { stampDrawing, type StampFigure } from '../../domain/marks/drawing';
import { STAMP_KINDS } from '../../domain/marks/stamps';
import { useWorkspace } from '../../hooks/useWorkspace';
import { makeStyles } from '../../theme';
import { Sheet, Tap } from '../ui';

interface Props {
  onPick(figure: StampFigure): void;
  onClose(): void;
}

function Stamp({ figure }: { figure: StampFigure }) {
  const { box, shapes } = stampDrawing(figure);
  return (
    <Svg width="100%" height={52} viewBox={`0 0 ${box.width} ${box.height}`}>
      {shapes.map((shape, index) =>
        shape.kind === 'text' ? (
          <Text
            key={index}
            x={shape.x}
            y={shape.y}
            fill={shape.colour}
            fontSize={shape.size}
            fontWeight="bold"
            fontFamily="Helvetica"
            textAnchor="middle"
          >
            {shape.text}
          </Text>
        ) : shape.kind === 'line' ? (
          <Path
            key={index}
            d={shape.path}
            fill="none"
            stroke={shape.colour}
            strokeWidth={shape.width}
          />
        ) : null,
      )}
    </Svg>
  );
}

export function StampSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = dayOf(useWorkspace().now());
  return (
    <Sheet title={t('viewer.stamps.title')} onClose={onClose}>
      <View style={styles.stamps}>
        {STAMP_KINDS.map(stamp => {
          const word = t(`viewer.stamps.${stamp}`);
          const figure: StampFigure = { kind: 'stamp', stamp, word, day };
          return (
            <Tap
              key={stamp}
              aria-label={word}
              onPress={() => onPick(figure)}
              style={styles.stamp}
            >
              <Stamp figure={figure} />
            </Tap>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  stamps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stamp: {
    width: '48%',
    padding: space.gap,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.paper,
  },
}));
