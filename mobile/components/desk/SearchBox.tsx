import { MAX_SEARCH } from '@loyalty/domain/api/desk';
import { useEffect, useState } from 'react';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { useDebounced } from '@/hooks/useDebounced';

const PAUSE_MS = 200;

interface SearchBoxProps {
  label: string;
  placeholder: string;
  /** Called when typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, onSearch, ...input }: SearchBoxProps) {
  const [text, setText] = useState('');
  const search = useDebounced(text.trim(), PAUSE_MS);
  useEffect(() => onSearch(search), [search, onSearch]);

  return (
    <Input
      aria-label={label}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        text !== '' && (
          <IconButton icon="close" label="Clear" className="-mr-2" onPress={() => setText('')} />
        )
      }
      {...input}
    />
  );
}
