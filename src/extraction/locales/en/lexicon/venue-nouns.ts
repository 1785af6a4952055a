import { defineWords } from '../../../grammar/word-set';

export const VENUE_NOUNS = defineWords(`
  academy airport apartment aquarium arena atrium auditorium backyard bakery ballroom bank bar barn basement beach bistro
  boardroom bookshop bookstore branch brewery building cafe café cafeteria campus canteen casino cathedral center centre
  chapel church cinema city clinic club clubhouse college commons court courthouse courtyard dealership diner district
  downtown elementary fairgrounds farm field floor foyer gallery garden gardens grill grounds gym gymnasium hall
  headquarters home hospital hotel house hq inn institute lab lake library lobby lodge lounge mall market mosque museum
  office park pavilion pier place playground plaza pool pub ranch resort restaurant rink room salon sanctuary school shop
  spa square stadium station store studio synagogue tavern temple theater theatre tower town university valley village
  vineyard warehouse winery zoo`);

export const ONLINE_VENUES = defineWords('zoom teams skype webex facetime discord slack whatsapp hangouts meet twitch');
