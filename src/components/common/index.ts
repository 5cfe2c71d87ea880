export { Button, ButtonRow } from './controls/Button';
export {
  Chip,
  ChipGroup,
  ChipRow,
  ChoiceChips,
  type Option,
} from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SearchField } from './controls/SearchField';
export { ShortcutRow } from './controls/ShortcutRow';
export { Switch } from './controls/Switch';
export { TextLink } from './controls/TextLink';
export { Touchable } from './controls/Touchable';
export { Avatar } from './display/Avatar';
export { Badge } from './display/Badge';
export { Card, RowGroup } from './display/Card';
export { HeroCard, HeroChip, HeroChipRow } from './display/HeroCard';
export { Icon, type IconName } from './display/Icon';
export { IconCircle } from './display/IconCircle';
export { Logo } from './display/Logo';
export { SectionHeader } from './display/SectionHeader';
export { Text } from './display/Text';
export { Banner } from './feedback/Banner';
export { ConnectionBanner } from './feedback/ConnectionBanner';
export { DraftBanner } from './feedback/DraftBanner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorBoundary } from './feedback/ErrorBoundary';
export { LoadError } from './feedback/LoadError';
export { ProgressBar } from './feedback/ProgressBar';
export { SkeletonRows } from './feedback/Skeleton';
export { showErrorToast, showToast } from './feedback/Toast';
export { ChoiceField } from './fields/ChoiceField';
export { DateField } from './fields/DateField';
export { Field, FieldRow } from './fields/Field';
export { PickerField } from './fields/PickerField';
export { SelectField } from './fields/SelectField';
export { TextField } from './fields/TextField';
export { FormScreen } from './layout/FormScreen';
export { RecordView } from './layout/RecordView';
export { Screen } from './layout/Screen';
export { ScreenFooter } from './layout/ScreenFooter';
export { ScreenHeader, TabHeader } from './layout/ScreenHeader';
export { ScrollScreen } from './layout/ScrollScreen';
export { TabBar } from './layout/TabBar';
export { useBottomInset } from './layout/useBottomInset';
export { DetailRow } from './lists/DetailRow';
export { ListRow } from './lists/ListRow';
export { PagedList } from './lists/PagedList';
export { ActionSheet, type SheetAction } from './sheets/ActionSheet';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { DatePickerSheet } from './sheets/DatePickerSheet';
export { DateRangeSheet } from './sheets/DateRangeSheet';
export { DiscardGuard } from './sheets/DiscardGuard';
export { OptionSheet } from './sheets/OptionSheet';
export { OverlayHost } from './sheets/OverlayHost';
export { SearchSheet } from './sheets/SearchSheet';
export { Sheet } from './sheets/Sheet';
