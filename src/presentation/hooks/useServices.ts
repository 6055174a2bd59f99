import { createContext, use, type ComponentType } from 'react';

import type { DateTimePickerProps } from '../../domain/services/DateTimePickerProps';
import type { Services } from '../../domain/services/Services';

export interface AppServices extends Services {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
