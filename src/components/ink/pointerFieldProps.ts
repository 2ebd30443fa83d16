import type { ViewProps } from 'react-native';
import type { MoveEvent, PointerReport } from '../../domain/ink/PalmRules';

export interface PointerFieldProps extends ViewProps {
  onReport(report: PointerReport): void;
  /** A mouse wheel or a trackpad, in a browser. */
  onWheel?(event: MoveEvent): void;
}
