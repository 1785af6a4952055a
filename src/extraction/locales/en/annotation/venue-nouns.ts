/** Nouns that end the name of a venue. */
export const VENUE_NOUNS = `
  abbey airport amphitheater amphitheatre annex annexe arboretum arena armory arms atrium audi auditorium ballroom
  bandshell bandstand barn basilica bhavan bhawan bistro bldg boardroom boathouse bookshop bookstore brewery brewing
  building cafe cafeteria café campus canteen casino cathedral center centre chapel church cinema classroom clinic
  clubhouse coffeehouse coliseum commons complex conservatory courthouse courtyard embankment fairground fairgrounds
  field fieldhouse fields firehouse foyer gallery gardens glade grange greenhouse grill ground grounds gurdwara gym
  gymnasium hall hangar hostel hotel inn lawn library lobby lodge lounge mall mandir manor mansion marina mosque
  museum nightclub observatory orangery oval palace park pavilion playground playhouse plaza priory pub quad
  racecourse ranch rectory refectory resort restaurant rink room rooms saloon sanctuary speedway sportsplex stadium
  station synagogue taproom tavern temple theater theatre vestry vineyard vineyards winery zoo`;

/** Nouns of venues that as often name an organizer, a sponsor or an attraction. */
export const WEAK_VENUE_NOUNS = `
  academy bakery bar basement beach block books castle club college common court creek deck department dept diner
  elementary estate factory farm farms floor garden green harbor harbour hospital house hq hub institute kitchen lab
  lake lanes loft lot meadow meadows office patio pier pool preserve rec reserve residence rooftop school shop space
  square stage store studio studios terrace tower trail trailhead union university village warehouse wing woods yard
  ymca`;

export const VENUE_PHRASES = `
  high school, middle school, primary school, elementary school, country club, golf club, golf course, parking lot,
  car park, student union, students union, village green, american legion`;

/** Names that identify a call or streaming service without context, unlike "teams" and "meet". */
export const CALL_SERVICE_NAMES = 'zoom skype webex facetime discord twitch';

export const ONLINE_VENUES = 'online, virtual, google meet, microsoft teams, ms teams';

export const ORGANIZATION_NOUNS = `
  academy alliance association authority board borough branch bureau chamber chapter choir club coalition collective
  college commission committee company corporation council county department dept district faculty federation
  foundation government guild inc incorporated institute institution league limited llc llp ltd ministries ministry
  organisation organization partners partnership productions pta pto pvt records society trust university`;
