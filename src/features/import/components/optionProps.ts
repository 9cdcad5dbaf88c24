import type { ImportOptions } from '../services/importTypes';

export interface OptionProps {
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}
