import { toSite } from '#rules/time';
import { dateFormatter, formatHours, zoneCity } from '@/utils/format';
import { nameOfRequest } from '../requestWrites';

// In full, because "Tomorrow" is wrong by the time that the driver reads it.
const fullDate = dateFormatter({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' });

/** What a driver, who has no account, needs in order to arrive. `escort` is that person's membership, if known. */
export function driverText(request, { project, site, escort }) {
  const zone = project.time_zone;
  const hours = formatHours(request.starts_at, request.ends_at, zone).replace(/\s/g, ' ');
  return [
    project.name,
    `Booking ${nameOfRequest(request)}`,
    request.status === 'pending' && 'Not approved yet. Check before you set off.',
    `Date: ${fullDate(toSite(request.starts_at, zone).date)}`,
    `Window: ${hours} (${zoneCity(zone)} time)`,
    request.gate_id && `Gate: ${site.nameOf(request.gate_id)}`,
    escort && !escort.removed_at && `Escort: ${[escort.display_name, escort.phone].filter(Boolean).join(', ')}`,
    request.notes && `Notes: ${request.notes}`,
  ]
    .filter(Boolean)
    .join('\n');
}
