import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { Search, X } from './icons';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { useColors } from './theme';

export interface SearchBoxProps extends Omit<InputFrameProps, 'leading' | 'trailing' | 'invalid'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ ref, ...props }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { quiet } = useColors();
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  const clear = (): void => {
    props.onChangeText('');
    input.current?.focus();
  };

  return (
    <InputFrame
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
      ref={input}
      leading={<Search size={20} color={quiet} />}
      trailing={
        props.value ? (
          <IconButton icon={X} label={t('common.clearSearch')} color={quiet} onPress={clear} />
        ) : null
      }
    />
  );
}
