export { BarTitle } from './BarTitle';
export { BottomBar } from './BottomBar';
export { Button } from './Button';
export { Card } from './Card';
export { ConfirmDialog } from './ConfirmDialog';
export { CrashGuard } from './CrashGuard';
export { DiscardGuard } from './DiscardGuard';
export { EmptyState } from './EmptyState';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { Notice } from './Notice';
export { Pill } from './Pill';
export { PillRow } from './PillRow';
export { PurposeChip } from './PurposeChip';
export { Row } from './Row';
export { SearchField } from './SearchField';
export { Section } from './Section';
export { Select } from './Select';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { Tag } from './Tag';
export { ToastHost } from './ToastHost';
export { ToggleRow } from './ToggleRow';
export { Field, type FieldProps } from './Field';
export { Icon, type IconName } from './Icon';
export { READING_WIDTH, Screen } from './Screen';
export { Tap, type TapProps } from './Tap';
export { Txt, type TxtProps } from './Txt';
export {
  LockedContext,
  useLow,
  useSideways,
  useStillness,
  useTablet,
  useWide,
} from './environment';
export { useSpoken } from './useSpoken';
export { useCramped } from './useCramped';
export { useTextScale } from './textScale';
export { FULL_WINDOW } from './modalProps';
export { useToast, useToastClearance, type Toast } from './toasts';
