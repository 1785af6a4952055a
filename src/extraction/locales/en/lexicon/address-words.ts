import { definePhrases } from '../../../grammar/phrase-set';
import type { AddSense } from '../../../grammar/token';
import { defineWords } from '../../../grammar/word-set';

const SUFFIX_ABBREVIATIONS = 'st ave av rd blvd dr ln ct pl sq pkwy hwy cir ter terr trl cres expy fwy';
const COMMON_SUFFIXES = 'street avenue road boulevard lane parkway highway terrace crescent turnpike expressway marg';
/** Suffixes that are also ordinary nouns. */
const AMBIGUOUS_SUFFIXES = `drive way court place square circle trail plaza close gardens grove mews row walk loop pike
  alley parade quay wharf esplanade hill crossing broadway`;

const US_STATES = `al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd
  oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy
  alabama alaska arizona arkansas california colorado connecticut delaware florida georgia hawaii idaho illinois
  indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota mississippi missouri montana
  nebraska nevada hampshire jersey mexico york carolina dakota ohio oklahoma oregon pennsylvania tennessee texas utah
  vermont virginia washington wisconsin wyoming`;
const CANADIAN_PROVINCES = 'ab bc mb nb nl ns pe qc sk alberta manitoba ontario quebec saskatchewan';
const AUSTRALIAN_STATES = 'nsw vic qld tas';

export const AMBIGUOUS_STREET_SUFFIXES = defineWords(`${AMBIGUOUS_SUFFIXES} dr ct pl av ter`);
export const FOUR_DIGIT_POSTCODE_REGIONS = defineWords(`${AUSTRALIAN_STATES} wa sa nt act`);
export const COUNTRY_NAMES = defineWords('usa us uk canada australia india ireland england scotland wales');

/** Recognized without capitals or a comma after a street. */
export const LARGE_CITIES = defineWords(`
  atlanta austin baltimore boston brooklyn charlotte chicago cleveland columbus dallas denver detroit houston
  indianapolis manhattan memphis miami milwaukee minneapolis nashville nyc oakland orlando philadelphia phoenix
  pittsburgh portland sacramento seattle tampa vegas calgary edmonton montreal ottawa toronto vancouver winnipeg
  belfast birmingham brighton bristol cambridge cardiff dublin edinburgh glasgow leeds leicester liverpool london
  manchester newcastle nottingham oxford sheffield adelaide auckland brisbane canberra melbourne perth sydney
  wellington ahmedabad bangalore bengaluru chennai delhi hyderabad jaipur kolkata mumbai noida pune`);

export function addAddressWords(addSense: AddSense): void {
  addSense(`${SUFFIX_ABBREVIATIONS} ${COMMON_SUFFIXES} ${AMBIGUOUS_SUFFIXES}`, 'streetSuffix', true);
  addSense(`${SUFFIX_ABBREVIATIONS} n s e w ne nw se sw apt ste rm bldg`, 'abbreviation', true);
  addSense(`${US_STATES} ${CANADIAN_PROVINCES} ${AUSTRALIAN_STATES} sa nt act`, 'region', true);
  addSense('a b c d e f g h j k l m n p q r s t u v w x y z', 'letter', true);
}

export const COMPOUND_CITY_NAMES = definePhrases(
  'new (york|york city|orleans|delhi|haven)',
  'san francisco|diego|jose|antonio',
  'santa monica|barbara|fe|cruz|clara',
  'st|saint louis|paul',
  '(kansas|oklahoma|jersey|salt lake|quebec) city',
  '(los angeles|las vegas|el paso|fort worth|long beach|palo alto|ann arbor|baton rouge|des moines|milton keynes|gold coast|cape town|hong kong)',
);
