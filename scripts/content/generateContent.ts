import { generateCities } from './generateCities';
import { generateQuran } from './generateQuran';
import { generateTimezones } from './generateTimezones';

generateTimezones();
generateCities();
generateQuran();
