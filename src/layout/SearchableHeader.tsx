import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { useHardwareBack } from '@/components/useHardwareBack';

import { ScreenHeader } from './ScreenHeader';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

type Props = {
  title: string;
  placeholder: string;
  /** Receives the trimmed text after a pause in typing. It must be stable, as a state setter is. */
  onSearch: (text: string) => void;
  actions?: ReactNode;
};

/** A stack header whose search button replaces the title with a field. Typing renders only the header. */
export function SearchableHeader({ title, placeholder, onSearch, actions }: Props): ReactNode {
  const { t } = useTranslation();
  // Null while the field is closed.
  const [text, setText] = useState<string | null>(null);
  const closeSearch = (): void => setText(null);
  useHardwareBack(text !== null, closeSearch);

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text?.trim() ?? ''), text ? SEARCH_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  if (text !== null) {
    return (
      <ScreenHeader onBack={closeSearch}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={placeholder}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader
      title={title}
      actions={
        <>
          <IconButton icon={Search} label={t('actions.search')} onPress={() => setText('')} />
          {actions}
        </>
      }
    />
  );
}
