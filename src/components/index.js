export {Button} from './buttons/Button';
export {ButtonRow} from './buttons/ButtonRow';
export {IconButton} from './buttons/IconButton';
export {TextButton} from './buttons/TextButton';
export {Touchable} from './buttons/Touchable';

export {Amount} from './content/Amount';
export {AppText} from './content/AppText';
export {Avatar} from './content/Avatar';
export {Card} from './content/Card';
export {Deferred} from './content/Deferred';
export {DetailRow} from './content/DetailRow';
export {Divider} from './content/Divider';
export {EmptyState} from './content/EmptyState';
export {Footnote} from './content/Footnote';
export {FigureTile} from './content/FigureTile';
export {Icon} from './content/Icon';
export {IconBadge} from './content/IconBadge';
export {Notice} from './content/Notice';
export {ProgressBar} from './content/ProgressBar';
export {HistorySection} from './content/HistorySection';
export {Section, SectionTitle} from './content/Section';
export {StatusPill} from './content/StatusPill';
export {Tabs} from './content/Tabs';
export {TileGrid} from './content/TileGrid';
export {Timeline} from './content/Timeline';
export {UnsentMarker} from './content/UnsentMarker';

export {estimateAmountWidth} from './controls/AmountControl';
export {ControlFrame} from './controls/ControlFrame';
export {DateControl} from './controls/DateControl';
export {MultiSelectControl} from './controls/MultiSelectControl';
export {OptionRow} from './controls/OptionRow';
export {PickerSheet} from './controls/PickerSheet';
export {SegmentedControl} from './controls/SegmentedControl';
export {SelectControl} from './controls/SelectControl';
export {SwitchControl} from './controls/SwitchControl';
export {TextBox} from './controls/TextBox';

export {AttachmentList} from './files/AttachmentList';
export {AttachmentStrip} from './files/AttachmentStrip';
export {PdfViewer} from './files/viewers';

export {CityFields} from './forms/CityFields';
export {CollapsibleFields} from './forms/CollapsibleFields';
export {FieldRow} from './forms/FieldRow';
export {
  AmountField,
  AttachmentsField,
  DateField,
  FieldError,
  MultiSelectField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from './forms/fields';
export {Form} from './forms/Form';
export {FormError} from './forms/FormError';
export {FormPage, FormPageFrame} from './forms/FormPage';
export {FormProvider} from './forms/FormProvider';
export {FormSheet, FormSheetFrame} from './forms/FormSheet';
export {SubmitButton} from './forms/SubmitButton';

export {Banner} from './frame/Banner';
export {KeyboardSafeView} from './frame/KeyboardSafeView';
export {LoadingBoundary} from './frame/LoadingBoundary';
export {Page} from './frame/Page';
export {RefreshNotice, RequestState} from './frame/RequestState';
export {ScrollArea} from './frame/ScrollArea';
export {Wordmark} from './frame/Wordmark';

export {ActionChips, FilterChips} from './lists/FilterChips';
export {ListPage} from './lists/ListPage';
export {ListRow} from './lists/ListRow';
export {RecordList} from './lists/RecordList';
export {SearchBox} from './lists/SearchBox';

export {BottomSheet} from './overlays/BottomSheet';
export {SideMenu} from './overlays/SideMenu';
export {ToastSlot} from './overlays/ToastSlot';
