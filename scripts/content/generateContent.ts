import { generateCities } from './generateCities';
import { generateTimezones } from './generateTimezones';

generateTimezones();
generateCities();
