/** Nouns that end the name of a venue. */
export const VENUE_NOUNS = `
  abbey amphitheater amphitheatre annex annexe arboretum arena armory arms atrium auditorium ballroom bandshell barn
  basilica bhavan bhawan bistro bldg boardroom bookshop bookstore brewery brewing building cafe café cafeteria campus
  casino cathedral center centre chapel church cinema classroom clinic clubhouse coliseum commons complex courtyard
  fairground fairgrounds field fieldhouse fields foyer gallery gardens grange grill ground grounds gurdwara gym
  gymnasium hall hotel inn lawn library lobby lodge lounge mall mandir manor mansion marina mosque museum observatory
  orangery palace park pavilion playground playhouse plaza pub quad ranch resort restaurant rink room rooms saloon
  sanctuary stadium station synagogue taproom tavern temple theater theatre vineyard vineyards winery zoo`;

/** Nouns of venues that as often name an organizer, a sponsor or an attraction. */
export const WEAK_VENUE_NOUNS = `
  academy bar beach block books castle club college court creek department dept elementary estate factory farm farms
  floor garden green harbor harbour hospital house hq hub institute kitchen lab lake lot office patio pier pool
  preserve reserve rooftop school shop space square stage store studio studios terrace tower trail trailhead union
  university village warehouse yard ymca`;

export const VENUE_PHRASES = `
  high school, middle school, primary school, elementary school, country club, golf club, golf course, parking lot,
  car park, student union, students union, village green, american legion`;

export const ONLINE_VENUES = 'zoom, online, virtual, google meet, microsoft teams, ms teams, webex, discord, twitch';

export const ORGANIZATION_NOUNS = `
  academy alliance association authority board borough branch bureau chamber chapter choir club coalition collective
  college commission committee company corporation council county department dept district faculty federation
  foundation government guild inc incorporated institute institution league limited llc llp ltd ministries ministry
  organisation organization partners partnership productions pta pto pvt records society trust university`;
