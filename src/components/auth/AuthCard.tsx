import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Card, Icon, Screen, Txt } from '../ui';
import type { IconName } from '../ui/Icon';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Drawn under the card. */
  after?: ReactNode;
  children: ReactNode;
}

/** The centred card of every screen that comes before the documents. */
export function AuthCard({ icon, title, subtitle, after, children }: Props) {
  const styles = useStyles();
  return (
    <Screen
      maxWidth={440}
      scrollProps={{ contentContainerStyle: styles.centred }}
    >
      <View style={styles.heading}>
        <View style={styles.mark}>
          <Icon name={icon} size={32} tone="onBrand" />
        </View>
        <Txt role="heading" size="headline" centred>
          {title}
        </Txt>
        {subtitle ? (
          <Txt size="small" tone="faint" centred>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      <Card style={styles.card}>{children}</Card>
      {after}
    </Screen>
  );
}

const useStyles = makeStyles(({ colours, space, radius }) => ({
  centred: { justifyContent: 'center' },
  heading: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  mark: {
    padding: space.gap,
    marginBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colours.brand,
  },
  card: { gap: space.md },
}));
