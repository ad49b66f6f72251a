import { officesApi } from '@dental-shifts/domain/offices/api';
import { defineRoute } from '../../core/route';
import { findZipArea } from '../../geo/locate-address';
import { findTimeZone } from '../../geo/time-zones';

export const lookUpZip = defineRoute(officesApi.lookUpZip, (_, { zip }) => {
  const area = findZipArea(zip);
  return { area: area && { ...area, timeZone: findTimeZone(area.center) } };
});
