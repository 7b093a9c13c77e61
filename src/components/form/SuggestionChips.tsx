import { FilterChips } from '../FilterChips';

interface SuggestionChipsProps {
  suggestions: string[];
  /** The content of the text field that a suggestion fills. */
  text: string;
  onSelect(suggestion: string): void;
}

/** Common values for a text field. They are hidden while it holds other text, which a tap would overwrite. */
export function SuggestionChips({
  suggestions,
  text,
  onSelect,
}: SuggestionChipsProps) {
  if (text.trim() && !suggestions.includes(text)) {
    return null;
  }
  return (
    <FilterChips
      options={suggestions.map(label => ({ value: label, label }))}
      value={text}
      onChange={onSelect}
    />
  );
}
