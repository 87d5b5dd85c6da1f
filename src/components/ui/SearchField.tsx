import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { TextField } from './TextField';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  /** Called once typing pauses. Must keep its identity between renders. */
  onSearch(query: string): void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        inputMode="search"
        autoCapitalize="none"
        maxLength={100}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 40 },
  icon: { position: 'absolute', left: 12, bottom: 14, pointerEvents: 'none' },
});
