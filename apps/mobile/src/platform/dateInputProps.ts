export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** An instant. The part that `mode` doesn't cover is kept. */
  value: number;
  onChange: (value: number) => void;
  /** The last day that can be picked. */
  latest?: number;
  colors: Record<'ink' | 'surface' | 'outline', string>;
}
