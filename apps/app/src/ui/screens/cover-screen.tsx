import type { Picture } from '@rollbook/contract/files';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND } from '@/platform/brand';
import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { Avatar } from '../display/avatar';
import { Guilloche } from '../display/guilloche';
import { Theme, useColors, useWidth } from '../theme/theme';
import { MAX_WIDTH } from '../theme/tokens';
import { usePageTitle } from './page-title';
import { StatusBarInk } from './safe-areas';
import { ScreenSurroundings } from './screen';

interface Cover {
  name: string;
  about: string;
  logo?: Picture | null;
}

const OWN_COVER: Cover = {
  name: BRAND.name,
  about: BRAND.about ?? 'Your association, your card and your colleagues, in one place.',
};

interface CoverScreenProps {
  title: string;
  subtitle?: string;
  /** Whose name is on the cover. */
  cover?: Cover;
  children: ReactNode;
}

/** For the way in: an engraved cover, like a passport's, beside or above a short form. */
export function CoverScreen({ title, subtitle, cover = OWN_COVER, children }: CoverScreenProps) {
  const isNarrow = useWidth() === 'narrow';
  const { top, bottom } = useSafeAreaInsets();
  const rosette = isNarrow ? 250 : 760;
  usePageTitle(`${title} · ${cover.name}`);

  const face = (
    <Theme ink>
      <Column
        background="surface"
        gap={8}
        padding={isNarrow ? 24 : 48}
        justify="flex-end"
        style={[{ overflow: 'hidden' }, isNarrow ? { paddingTop: top + 48 } : { width: '42%' }]}
      >
        <Guilloche
          pattern="rosette"
          width={rosette}
          height={rosette}
          top={-rosette * (isNarrow ? 0.55 : 0.28)}
          right={-rosette * 0.32}
          opacity={0.45}
        />
        {cover.logo && <Avatar name={cover.name} picture={cover.logo} size={64} />}
        <Text variant="display">{cover.name}</Text>
        {cover.about ? <Text color="muted">{cover.about}</Text> : null}
      </Column>
    </Theme>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, flexDirection: 'row', backgroundColor: useColors().surface }}
    >
      {!isNarrow && face}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      >
        {isNarrow && face}
        {use(ScreenSurroundings).banners}
        <Column
          padding={24}
          align="center"
          justify={isNarrow ? 'flex-start' : 'center'}
          style={{ flexGrow: 1 }}
        >
          <Column gap={24} style={{ width: '100%', maxWidth: MAX_WIDTH.form }}>
            <Column gap={4}>
              <Text variant="title" level={1}>
                {title}
              </Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </Column>
            {children}
          </Column>
        </Column>
      </ScrollView>
      <StatusBarInk />
    </KeyboardAvoidingView>
  );
}
