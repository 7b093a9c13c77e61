import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { useAppDispatch } from '../store/hooks';
import { recordActivity } from '../store/lock/idleThunks';
import { colours, spacing } from '../theme/tokens';
import { inputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon source={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondaryText}
        value={value}
        onChangeText={onChange}
        onChange={() => dispatch(recordActivity())}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.text}
      />
      {value ? (
        <IconButton
          icon={X}
          colour="secondaryText"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, backgroundColor: colours.surface },
});
