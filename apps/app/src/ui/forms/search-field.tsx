import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../basics/icon';
import { useColors } from '../theme/theme';
import { useControlStyle } from './labelled';

const PAUSE_MS = 150;

/** Reports what is typed once the typing pauses. */
export function SearchField({
  label,
  value = '',
  onChange,
  autoFocus,
}: {
  label: string;
  value: string | undefined;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}) {
  // While it has the focus it shows what is typed, which may be ahead of `value`.
  const [typed, setTyped] = useState<string>();
  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => report(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function leave() {
    if (typed !== undefined && typed !== value) onChange(typed);
    setTyped(undefined);
  }

  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        autoFocus={autoFocus}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={200}
        value={typed ?? value}
        onChangeText={setTyped}
        onBlur={leave}
        style={[useControlStyle(), { paddingLeft: 36 }]}
      />
      <View style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>
        <Icon icon={Search} size={16} />
      </View>
    </View>
  );
}
