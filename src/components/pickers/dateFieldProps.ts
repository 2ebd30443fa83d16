/** Days are `YYYY-MM-DD`. */
export interface DateFieldProps {
  label: string;
  /** Words to draw beside the calendar icon. */
  caption?: string;
  value: string | null;
  min?: string;
  max?: string;
  onChange(day: string): void;
}
