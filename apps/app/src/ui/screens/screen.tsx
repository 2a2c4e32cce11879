import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../basics/button';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';
import { Skeleton } from '../data/skeleton';
import { usePullToRefresh } from '../data/use-pull-to-refresh';
import { Guilloche } from '../display/guilloche';
import { Theme, useColors, useWidth } from '../theme/theme';
import { MAX_WIDTH, TAP_TARGET } from '../theme/tokens';
import { useKeptOffset } from './kept-place';
import { Margins } from './margins';
import { usePageTitle } from './page-title';

interface Surroundings {
  siteName: string;
  /** What the ink bar holds on a screen that has no way back. */
  topBar?: ReactNode;
  banners?: ReactNode;
  /** Tabs, a rail or a sidebar stand beside the screen. */
  hasNavigation?: boolean;
  /** The screen is a list that stands beside the main one. */
  isPane?: boolean;
}

/** The shell tells each screen what surrounds it. */
export const ScreenSurroundings = createContext<Surroundings>({ siteName: 'Rollbook' });

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened by a link. Left out on the screens that navigation leads to. */
  back?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** A `MenuButton`, which stays beside the title at every width. */
  menu?: ReactNode;
  width?: 'form' | 'reading' | 'page' | 'full';
  /** The content fills the height and scrolls itself, as a `PagedList` or a `DataTable` does. */
  fill?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  menu,
  width = 'reading',
  fill,
  onRefresh,
  children,
}: ScreenProps) {
  const { siteName, topBar, banners, hasNavigation, isPane } = use(ScreenSurroundings);
  const isNarrow = useWidth() === 'narrow';
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const keptOffset = useKeptOffset();
  usePageTitle(`${title} · ${siteName}`);

  const [room, setRoom] = useState(0);
  const padding = isNarrow ? 16 : 24;
  const maxWidth = width === 'full' ? undefined : MAX_WIDTH[width];
  const margins = { side: Math.max(padding, (room - (maxWidth ?? room)) / 2), bottom: padding };

  const hasBar = isNarrow || !hasNavigation;
  const titleIsInBar = isNarrow && back !== undefined;
  const heading = (
    <Row gap={4} style={{ flexGrow: 1, flexShrink: 1, minHeight: TAP_TARGET }}>
      {back ? <IconButton label="Back" icon={ArrowLeft} onPress={() => goBack(back)} /> : null}
      <Text
        variant={titleIsInBar ? 'heading' : 'title'}
        level={1}
        numberOfLines={titleIsInBar ? 1 : 2}
        style={{ flexGrow: 1 }}
      >
        {title}
      </Text>
      {menu}
    </Row>
  );
  const content = (
    <Column
      grow={fill}
      padding={padding}
      onLayout={({ nativeEvent }) => fill && setRoom(nativeEvent.layout.width)}
      align="center"
      style={!hasNavigation && { marginBottom: insets.bottom }}
    >
      <Column grow={fill} gap={fill ? 16 : 24} style={{ width: '100%', maxWidth }}>
        {!titleIsInBar || actions || subtitle ? (
          <Column
            gap={titleIsInBar && actions ? 12 : 4}
            style={titleIsInBar && { flexDirection: 'column-reverse' }}
          >
            <Row wrap gap={8}>
              {!titleIsInBar && heading}
              {actions}
            </Row>
            {subtitle ? <Text color="muted">{subtitle}</Text> : null}
          </Column>
        ) : null}
        <Margins value={margins}>{children}</Margins>
      </Column>
    </Column>
  );

  return (
    <KeyboardAvoidingView
      role={isPane ? 'complementary' : 'main'}
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColors().surface, paddingTop: hasBar ? 0 : insets.top }}
    >
      {hasBar && <InkBar>{titleIsInBar ? heading : topBar}</InkBar>}
      {banners}
      {fill ? (
        content
      ) : (
        <ScrollView
          {...keptOffset}
          tabIndex={0}
          style={{ outlineOffset: -2 }}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
        >
          {content}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** Stands in for a screen of which not even the title is known yet. */
export function ScreenSkeleton() {
  const { hasNavigation } = use(ScreenSurroundings);
  const isNarrow = useWidth() === 'narrow';
  return (
    <Column grow background="surface">
      {(isNarrow || !hasNavigation) && <InkBar />}
      <Column padding={isNarrow ? 16 : 24} align="center">
        <Column style={{ width: '100%', maxWidth: MAX_WIDTH.reading }}>
          <Skeleton blocks={[32, 160, 104]} />
        </Column>
      </Column>
    </Column>
  );
}

/** Returns to the screen before, or where there is none, to `fallback`. */
export const goBack = (fallback: string) => (router.canGoBack() ? router.back() : router.replace(fallback));

function InkBar({ children }: { children?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <Theme ink>
      <Column background="surface" style={{ paddingTop: top, overflow: 'hidden' }}>
        <Guilloche pattern="rosette" width={220} height={220} right={-70} bottom={-130} opacity={0.2} />
        <Row paddingX={8} style={{ minHeight: 56 }}>
          {children}
        </Row>
      </Column>
    </Theme>
  );
}
