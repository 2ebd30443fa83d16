import { unlessHeld } from '../../store/tapGuard';
import { Pill } from '../ui';
import type { MenuItem } from './MenuSheet';

interface Props {
  items: readonly (MenuItem | undefined)[];
  iconOnly?: boolean;
}

/** Actions for a row of pills. */
export const ActionPills = ({ items, iconOnly }: Props) =>
  items.map(
    item =>
      item && (
        <Pill
          key={item.icon}
          icon={item.icon}
          iconOnly={iconOnly}
          label={item.label}
          onPress={() => unlessHeld(item.run)}
        />
      ),
  );
