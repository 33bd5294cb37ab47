export {Avatar} from './Avatar';
export {Badge} from './Badge';
export {Button} from './Button';
export {Card} from './Card';
export {Chip, ChipRow} from './Chip';
export {CountryPicker, useCountryName} from './CountryPicker';
export {describeError, describeProblem} from './describeError';
export {HeaderButton} from './Header';
export {Icon} from './Icon';
export {IconButton} from './IconButton';
export {Input, InputFrame} from './Input';
export {LabelValue, ValueGrid} from './LabelValue';
export {ListRow} from './ListRow';
export {Notice} from './Notice';
export {attempt, confirm, showActions, showError, showToast} from './overlays';
export {PagedList} from './PagedList';
export {Pill} from './Pill';
export {ProgressBar} from './ProgressBar';
export {QueryView} from './QueryView';
export {Screen} from './Screen';
export {SearchBox} from './SearchBox';
export {SectionHeading} from './SectionHeading';
export {Segmented, type Option} from './Segmented';
export {Sheet} from './Sheet';
export {Row, Stack} from './Stack';
export {EmptyState, ErrorState, LoadingState, OfflineState} from './States';
export {SwitchRow} from './SwitchRow';
export {Tappable} from './Tappable';
export {Text} from './Text';
export {useDebounced} from './useDebounced';
export {useFormat} from './useFormat';
export {OfflineBanner} from './OfflineBanner';
export {RecordsGate} from './RecordsGate';
export {SyncPill} from './SyncPill';
export {
  useAccount,
  useOnline,
  useRecord,
  useRecords,
  useSyncState,
  useWorkspace,
} from './workspace';
