import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../basics/button';
import { Column, Row } from '../basics/layout';
import { ClearOfSides } from '../screens/safe-areas';
import { Theme } from '../theme/theme';
import { Overlay } from './overlay';

interface FullScreenProps {
  label: string;
  /** What stands beside the Close button. */
  bar?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Gives the whole screen to a picture or a video, for as long as it is rendered. */
export function FullScreen({ label, bar, onClose, children }: FullScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay aria-label={label} onRequestClose={() => onClose()}>
      <Theme ink>
        <ClearOfSides>
          <Column grow style={{ paddingTop: top, paddingBottom: bottom }}>
            <Row gap={8} padding={8}>
              <IconButton label="Close" icon={X} onPress={onClose} />
              {bar}
            </Row>
            {children}
          </Column>
        </ClearOfSides>
      </Theme>
    </Overlay>
  );
}
