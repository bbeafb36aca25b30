import { rawTimeZones } from '@vvo/tzdb';
import { deviceZone, dotted, zoneCity } from '@/utils/format';

const LISTED = rawTimeZones
  .map((zone) => ({
    value: zone.name,
    label: zoneCity(zone.name),
    detail: dotted(zone.alternativeName, zone.countryName),
    keywords: [...zone.mainCities, ...zone.group, ...zone.group.map(zoneCity), zone.abbreviation].join(' '),
  }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

/** Every zone, with the given one first. A device can be in a zone that the list folds into another. */
export function zoneOptions(first) {
  const listed = LISTED.find((option) => option.value === first);
  return [listed ?? { value: first, label: zoneCity(first) }, ...LISTED.filter((option) => option !== listed)];
}

/** The zone and the units that a site is likely to have where this device is. */
export function defaultsForDevice(zone = deviceZone()) {
  // Devices still report old names, such as Asia/Calcutta, that a database may no longer know.
  const listed =
    rawTimeZones.find(({ name }) => name === zone) ?? rawTimeZones.find(({ group }) => group.includes(zone));
  return {
    time_zone: zone === 'UTC' ? zone : (listed?.name ?? zone),
    units: listed?.countryCode === 'US' ? 'imperial' : 'metric',
  };
}
