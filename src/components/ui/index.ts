export { showToast } from '@/stores/toast';

export { BackgroundPattern } from './BackgroundPattern';
export { Button, type ButtonProps } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { Chip } from './Chip';
export { ConfirmDialog } from './ConfirmDialog';
export { CountedTextField } from './CountedTextField';
export { DeleteButton } from './DeleteButton';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { ErrorCard } from './ErrorCard';
export { FadeIn } from './FadeIn';
export { FieldError } from './FieldError';
export { FieldLabel } from './FieldLabel';
export {
  FontScaleContext,
  useFontScale,
  useIconScale,
  useIsLargeText,
  useIsSingleColumn,
} from './fontScale';
export { FrameDecoration } from './FrameDecoration';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconCircle } from './IconCircle';
export { ListRow } from './ListRow';
export { LockedState } from './LockedState';
export { Notice } from './Notice';
export { OptionRow } from './OptionRow';
export { Overlay } from './Overlay';
export { ProgressBar } from './ProgressBar';
export { QueryFallback } from './QueryFallback';
export { RefreshErrorNotice } from './RefreshErrorNotice';
export { Screen } from './Screen';
export { SectionHeader } from './SectionHeader';
export { Sheet } from './Sheet';
export { Skeleton, SkeletonGroup } from './Skeleton';
export { Switch } from './Switch';
export { Text } from './Text';
export { TextField } from './TextField';
export { ToastHost } from './ToastHost';
export { Touchable } from './Touchable';
export { UnderlinedTitle } from './UnderlinedTitle';
export { useAnnouncement } from './useAnnouncement';
export { useRefreshControl } from './useRefreshControl';
