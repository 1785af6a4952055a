import { defineWords } from '../../../grammar/word-set';

/** Nouns that end the name of a venue. */
export const VENUE_NOUNS = `
  abbey airport alehouse amphitheater amphitheatre annex annexe aquarium arboretum arena armory armoury arms atrium
  audi auditorium aula ballpark ballroom bandshell bandstand barn basilica bhavan bhawan bistro bldg boardroom
  boardwalk boathouse bookshop bookstore brewery brewhouse brewing brewpub building cafe cafeteria café campus canteen
  cantina casino cathedral center centre chambers chapel church cidery cinema cinemas classroom clinic clubhouse
  coffeehouse coffeeshop coliseum commons complex concourse conservatory convent courthouse courtyard distillery dojo
  dorm embankment esplanade fairground fairgrounds field fieldhouse fields firehouse foyer galleries gallery gardens
  glade grange greenhouse grill ground grounds guildhall gurdwara gurudwara gym gymnasium hackerspace hall halls
  hangar hostel hotel inn lawn library lobby lodge lounge makerspace mall mandapam mandir manor mansion marina masjid
  meetinghouse monastery mosque museum natatorium nightclub observatory orangery oval palace park parsonage pavilion
  pizzeria planetarium playground playhouse plaza presbytery priory pub quad quadrangle racecourse racetrack raceway
  ranch rectory refectory resort restaurant rink room rooms rotunda sabha sadan saloon sanctuary schoolhouse
  showground showgrounds showroom skatepark speedway sportsground sportsplex stadium station steakhouse synagogue
  tabernacle taphouse taproom tavern tearoom tearooms temple theater theatre theatres trattoria velodrome vestry
  vineyard vineyards winery zoo`;

/** Nouns of venues that as often name an organizer, a sponsor or an attraction. */
export const WEAK_VENUE_NOUNS = `
  academy alley arcade backyard bakery bar basement beach blacktop block books cabin castle cellar club college common
  cottage court courts creek deck department dept diner dock dome elementary entrance estate factory farm farms floor
  forest foundry garage garden gazebo green greenway harbor harbour headquarters hospital house hq hub institute
  kitchen lab labs lake landing lanes loft lot meadow meadows mezzanine office offices orchard paddock patio pier
  pitch pond pool porch preserve promenade quay rec reserve reservoir residence riverfront rooftop school shed shelter
  shop space square stage steps store studio studios suites tent terrace tower towers trail trailhead union university
  village warehouse waterfront wharf wing woods yard ymca ywca`;

export const VENUE_PHRASES = `
  american legion, car park, country club, cricket club, elementary school, food court, golf club,
  golf course, grammar school, high school, junior high, junior school, legion post, market square, middle school,
  opera house, parking lot, primary school, rowing club, rugby club, sailing club, secondary school, social club,
  student union, students union, tennis club, town square, vfw post, village green, yacht club`;

/** Names that identify a call or streaming service without context, unlike "teams" and "meet". */
export const CALL_SERVICE_NAMES = 'zoom skype webex facetime discord twitch';

export const ONLINE_VENUES =
  'online, virtual, google meet, microsoft teams, ms teams, jitsi, youtube live, facebook live';

export const ORGANIZATION_NOUNS = `
  academy agency alliance assn assoc association authority auxiliary board borough branch bureau chamber chapter choir
  club coalition collective college commission committee company congregation consortium consulate cooperative corp
  corporation council county department dept diocese directorate district division embassy faculty federation
  foundation fraternity gmbh government guild inc incorporated institute institution kiwanis laboratories league
  limited llc llp ltd ministries ministry municipality organisation organization partners partnership polytechnic
  productions pta pto pvt records rotaract rotary samaj sangam senate society sorority township trust univ
  universities university vidyalaya`;

/** Before a venue noun, these state its kind rather than its name: "Community Center". */
export const VENUE_KINDS = defineWords(`
  arts baptist catholic civic community conference convention cultural elementary episcopal grand high junior lutheran
  memorial methodist middle parish presbyterian primary public recreation regional senior sports state united village
  youth`);

/** Event nouns that also end the name of a venue. */
export const MARKET_NOUNS = defineWords('market bazaar forum circus');

/** Before one of `MARKET_NOUNS`, these name a kind of event. */
export const MARKET_KINDS = defineWords(`
  art artisan candidate christmas community craft farmers flea food holiday makers night open public street vendor
  vintage winter`);
