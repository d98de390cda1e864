import { tzOffset } from '@date-fns/tz';
import {
  businessDayOf,
  DAY_MS,
  dayOf,
  MINUTE_MS,
  type Day,
  type LocalTime,
} from '@loyalty/domain/calendar';

// Every zone changes its offset on a quarter hour, so one Intl call serves all of it.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MAX_REMEMBERED_OFFSETS = 50_000;

export const isoInstant = (at: number): string => new Date(at).toISOString();

/** Converts between instants and the venue's wall clock. */
export class VenueTime {
  readonly #offsets = new Map<number, number>();

  constructor(readonly zone: string) {}

  #offsetAt(at: number): number {
    const quarter = Math.floor(at / QUARTER_HOUR_MS);
    let offset = this.#offsets.get(quarter);
    if (offset === undefined) {
      if (this.#offsets.size >= MAX_REMEMBERED_OFFSETS) this.#offsets.clear();
      offset = tzOffset(this.zone, new Date(at)) * MINUTE_MS;
      this.#offsets.set(quarter, offset);
    }
    return offset;
  }

  local(at: number): LocalTime {
    return isoInstant(at + this.#offsetAt(at)).slice(0, 16);
  }

  day(at: number): Day {
    return dayOf(this.local(at));
  }

  businessDay(at: number): Day {
    return businessDayOf(this.local(at));
  }

  year(at: number): number {
    return Number(this.local(at).slice(0, 4));
  }

  /**
   * The instant of a wall-clock time, which may carry seconds. When clocks change, a repeated time
   * means its first occurrence and a skipped one moves forward.
   */
  instant(local: LocalTime): number {
    const wall = Date.parse(`${local}Z`);
    const [earlier, later] = [this.#offsetAt(wall - DAY_MS), this.#offsetAt(wall + DAY_MS)];
    const fits = (offset: number) => this.#offsetAt(wall - offset) === offset;
    return wall - (fits(earlier) || !fits(later) ? earlier : later);
  }

  /** `{ startsAt, startsAtLocal }`: the pair in which the API sends every instant. */
  stamp<Name extends string>(name: Name, at: number) {
    return { [name]: isoInstant(at), [`${name}Local`]: this.local(at) } as Record<
      Name | `${Name}Local`,
      string
    >;
  }
}
