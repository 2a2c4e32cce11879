export { Button, IconButton } from './basics/button';
export { CountButton } from './basics/count-button';
export { Icon, type Glyph } from './basics/icon';
export { Column, Columns, Divided, Divider, Row, WithAside } from './basics/layout';
export { Text } from './basics/text';
export { Touchable } from './basics/touchable';

export { Bubble } from './conversation/bubble';
export { GrowingField } from './conversation/growing-field';
export { History } from './conversation/history';
export { MessageBar } from './conversation/message-bar';

export { CardList } from './data/card-list';
export { DataTable, type TableColumn } from './data/data-table';
export { EmptyState } from './data/empty-state';
export { PagedList } from './data/paged-list';
export { NoAccess, QueryView, ShowMore, type Loaded, type LoadedList } from './data/query-view';
export { Skeleton } from './data/skeleton';
export { Toolbar } from './data/toolbar';

export { Avatar } from './display/avatar';
export { Banner } from './display/banner';
export { Card, InkCard, RowsCard, Section } from './display/card';
export { CopyButton, CopyLink, copyText } from './display/copy-link';
export { Details } from './display/details';
export { Figure, FigureRow } from './display/figure';
export { Guilloche } from './display/guilloche';
export { ListRow } from './display/list-row';
export { Microprint } from './display/microprint';
export { Picture } from './display/picture';
export { PictureGrid } from './display/picture-grid';
export { Progress, Stepper } from './display/progress';
export { RichText } from './display/rich-text';
export { Signal } from './display/signal';
export { ShareBar } from './display/share-bar';
export { Badge, StatusPill, type Status } from './display/status-pill';
export { Tabs } from './display/tabs';
export { Timeline, type TimelineEntry } from './display/timeline';
export { TextLink, withLinks } from './display/user-text';

export {
  dotted,
  formatCount,
  formatDay,
  formatDayOf,
  formatInstant,
  formatSize,
  formatTime,
  formatWebsite,
  formatWhen,
} from './format';

export { Checkbox, CheckboxGroup, RadioGroup, Switch } from './forms/choices';
export { toggled } from './forms/toggled';
export { ColorField } from './forms/color-field';
export { DateField } from './forms/date-field';
export { DayChip } from './forms/day-chip';
export { Field } from './forms/field';
export { FilePicker } from './forms/file-picker';
export { Form, FormButtons, type FormState } from './forms/form';
export { Labelled, type ControlProps } from './forms/labelled';
export { DecimalField, IntegerField, MoneyField } from './forms/money-field';
export { PeriodChip } from './forms/period-chip';
export { ReorderButtons } from './forms/reorder-buttons';
export { RichTextField } from './forms/rich-text-field';
export { SearchField } from './forms/search-field';
export { Segmented } from './forms/segmented';
export { FilterChip, labelledOptions, namedOptions, RemovableChip, Select } from './forms/select';
export { TickBox } from './forms/tick-box';

export { SkipToContent } from './keyboard/skip-links';

export { Confirm, ConfirmButton } from './overlays/confirm';
export { FullScreen } from './overlays/full-screen';
export { Menu, MenuButton, OptionsMenu, type MenuItem } from './overlays/menu';
export { Sheet, SheetButton } from './overlays/sheet';
export { toast, ToastHost } from './overlays/toast';

export { CoverScreen } from './screens/cover-screen';
export { TabMemory, useKeptState } from './screens/kept-place';
export { ListPane, SplitIndex } from './screens/panes';
export { ClearOfSides, StatusBarInk } from './screens/safe-areas';
export { goBack, Screen, ScreenSkeleton, ScreenSurroundings } from './screens/screen';

export { useFontsReady } from './theme/fonts';
export { Theme, useColors, useWidth } from './theme/theme';
export { RADIUS, TAP_TARGET } from './theme/tokens';
