// A test venue as a process of its own. It prints its address, and ends when its input closes.
import { openVenue } from './open-venue';

const venue = await openVenue(JSON.parse(process.argv[2] ?? '{}'));
console.log(venue.url);
process.stdin.on('end', venue.close).resume();
