import { defineWords } from '../../../grammar/word-set';

/** The last words of cities and countries that tours visit, in addition to `LARGE_CITIES`. */
export const PLACE_NAMES = `
  aberdeen albany albuquerque amsterdam anaheim anchorage angeles antwerp argentina athens australia austria bangkok
  barcelona bath beijing belgium berlin boise bologna bordeaux boulder bournemouth bradford brazil brussels budapest
  buffalo canada canterbury charleston chester cincinnati cologne copenhagen cork coventry croatia denmark dubai
  dundee durham england exeter finland france francisco frankfurt fresno galway geneva germany gothenburg greece
  halifax hamburg hamilton hartford helsinki hobart honolulu hull hungary india inverness ipswich ireland istanbul
  italy jacksonville japan johannesburg knoxville lagos lisbon louisville lyon madison madrid mexico milan munich
  nairobi netherlands newark norway norwich omaha orleans oslo paris plymouth poland porto portsmouth portugal prague
  providence raleigh reno richmond rochester rome rotterdam savannah scotland seoul shanghai singapore southampton
  spain spokane stockholm swansea sweden switzerland syracuse tacoma tokyo tucson tulsa uk usa utrecht vienna wales
  warsaw wolverhampton york zealand zurich`;

export const PLACE_NAME_PREFIXES = defineWords('las los new san st north south east west central');
