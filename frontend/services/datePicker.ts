import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  maximumDate: Date;
  /** `date` is in the device's time zone. The caller unmounts the picker. */
  onSelect: (date: Date) => void;
  onClose: () => void;
}

/** A modal calendar, visible while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
