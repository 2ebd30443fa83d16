import type { ColourName } from '../../theme';
import { ListRow, Sheet, type IconName } from '../ui';
import { useActionsHost } from './actionsHost';
import { Guarded } from './Guarded';

export interface MenuItem {
  label: string;
  icon: IconName;
  tone?: ColourName;
  run(): void;
}

interface Props {
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ title, items }: Props) {
  const { dismiss } = useActionsHost();
  return (
    <Sheet flush title={title} onClose={dismiss}>
      <Guarded>
        {items.map(({ label, icon, tone, run }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={tone}
            onPress={() => {
              dismiss();
              run();
            }}
          />
        ))}
      </Guarded>
    </Sheet>
  );
}
