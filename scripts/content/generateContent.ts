import { generateCities } from './generateCities';
import { generateFonts } from './generateFonts';
import { generateQuran } from './generateQuran';
import { generateTimezones } from './generateTimezones';

generateTimezones();
generateCities();
generateQuran();
void generateFonts();
