import { EVENT_NOUNS, EVENT_PHRASES } from './event-nouns';
import {
  CALL_SERVICE_NAMES,
  ONLINE_VENUES,
  ORGANIZATION_NOUNS,
  VENUE_NOUNS,
  VENUE_PHRASES,
  WEAK_VENUE_NOUNS,
} from './venue-nouns';
import type { CueKind } from '../../../annotation/cues';

const PRESENTING_PHRASES = `presents, present, presents its, presents their, present their,
  proudly presents, proudly present, announces, organizes, organises,
  invite you to, invites you to, cordially invite you to, cordially invites you to, invite you for, invites you for,
  welcomes you to, is hosting, is organizing, is organising, will host, brings you, bring you, conducts,
  jointly organize, jointly organise, is proud to present, is pleased to present`;

/** `words` is separated by whitespace and `phrases` by commas. The longest match at a token wins. */
export const CUE_VOCABULARY: Record<CueKind, { words?: string; phrases?: string }> = {
  eventNoun: { words: EVENT_NOUNS, phrases: EVENT_PHRASES },
  edition: {
    words: `annual biannual biennial semiannual inaugural monthly weekly international national grand yearly
      quarterly centennial`,
  },
  venueNoun: { words: VENUE_NOUNS, phrases: VENUE_PHRASES },
  weakVenueNoun: { words: WEAK_VENUE_NOUNS },
  onlineVenue: { words: CALL_SERVICE_NAMES, phrases: ONLINE_VENUES },
  organization: { words: ORGANIZATION_NOUNS },
  person: {
    words: `dr prof professor mr mrs ms rev phd director founder ceo cto president manager engineer scientist
      lecturer researcher candidate fellow chair dean coordinator convenor principal conductor soloist cofounder cfo
      coo vp svp architect analyst consultant specialist strategist developer advocate attorney postdoc postdoctoral
      emeritus provost chancellor chairman chairperson chairwoman convener hod secretary treasurer senator
      congressman congresswoman councillor councilmember hon pastor reverend rabbi imam smt shri adv preacher`,
  },
  invitation: {
    words: 'announcing',
    phrases: `${PRESENTING_PHRASES}, invited to, invited for, invite you to attend, invited to attend, join us for,
      join us at, join us in, join us to celebrate, invite you to celebrate, invited to celebrate, welcome to,
      come to, come out to, get ready for, it's time for, save the date for, save the date:, join us:,
      come celebrate, come along to, join us for our, invited to join us for, be our guest at, pleased to announce,
      proud to announce, excited to announce, speaking at, see you at`,
  },
  invitedAction: { phrases: 'celebrate, attend, participate in, take part in' },
  topicWord: {
    words:
      'information call contact attention entry ticket win visit questions details follow limited registration website',
    phrases: 'present and, present &, the present, and present, & present',
  },
  format: { words: 'seminar webinar lecture colloquium talk presentation discussion' },
  presenting: { phrases: PRESENTING_PHRASES },
  credit: {
    words: `featuring feat starring sponsor sponsors sponsored sponsoring speaker speakers benefiting benefitting
      proceeds panelists moderator performers supporters instructor instructors presenter presenters facilitator
      panelist panellists organizers organisers judges lineup`,
    phrases: `ft., presented by, hosted by, organized by, organised by, sponsored by, supported by, powered by,
      funded by, brought to you by, directed by, conducted by, led by, music by, written by, provided by,
      performances by, in association with, in partnership with, in collaboration with, in aid of, in support of,
      to benefit, thanks to, special guest, special guests, guest speaker, keynote speaker, chief guest,
      resource person, courtesy of, moderated by, facilitated by, curated by, produced by, taught by, performed by,
      delivered by, judged by, choreographed by, endorsed by, accredited by, approved by, affiliated to,
      in conjunction with, in cooperation with, with support from, guest of honour, guest of honor,
      resource persons, media partner, our partners, with guests, plus guests, plus support, venue partner,
      venue sponsor, ticketing partner, community partner, friends of, w/`,
  },
  promotion: {
    words: `register registration registrations rsvp tickets ticket admission entry scan qr prizes prize win info
      information details contact call email visit website questions apply invited invitation swipe click follow donate
      donation donations limited refreshments provided required available deadline reminder attention needed wanted`,
    phrases: `save the date, save the, sign up, join us, join now, join today, book now, shop now, buy now,
      open now, now open, coming soon, stay tuned, don't miss, mark your calendar, mark your calendars, all welcome,
      all are welcome, everyone welcome, everyone is welcome, open to, open for, all ages, free food, free pizza,
      free event, free lunch, learn more, and more, & more, sold out, thank you, calling all, link in bio, no cover,
      volunteers needed, to follow, free drinks, free snacks, free parking, free swag, free of charge,
      no experience, first come, while supplies last, don't forget, act now, enroll now, enrol now, order now,
      vote now, reserve your, grab your, get your, book your, spread the word, tell your friends, bring a friend,
      bring your, see you there, find out more, hurry up, last chance, we want you, we need you, get involved,
      it's back, prize pool, % off, have your say, make your voice heard, be there`,
  },
  sentenceWord: {
    words: `you your we our us is are will be please if can have has come bring learn enjoy get discover join
      'll 're 've this that their let`,
  },
  titleLabel: { phrases: 'what:, event:, topic:, title:, subject:, event name:, topic -, title -, talk title:' },
  timingLabel: { words: 'when date dates time onwards starts begins', phrases: 'start time' },
  venueLabel: {
    words: 'where venue location',
    phrases: `place:, room:, address:, held at, held in, located at, located in, meet at, takes place at,
      take place at, meeting point, meeting place, meeting spot, start point, starting point, hosted at`,
  },
  deadline: {
    words: `deadline deadlines rsvp due register registration registrations apply applications submit submission
      submissions entries nominations abstracts bookings respond reply regrets close closes closing expires before
      issued printed posted updated revised published born dob founded established since presale postponed`,
    phrases: `rain date, snow date, make-up date, backup date, early bird, sign up, on sale, pre sale, last date,
      last day to, date of birth, r.s.v.p, order by, book by, reserve by, purchase by, passed away, in advance`,
  },
  preliminaryActivity: {
    words: `doors door gates registration register viewing preview arrive arrival arrivals seating setup`,
    phrases: `check in, check-in, sign in, sign-in, sign up, bar opens, set up, warm up, packet pickup, line up,
      reporting time, sound check`,
  },
  ending: { words: 'end ends close finish finishes concludes adjourn carriages curfew' },
  laterActivity: { words: 'afterparty', phrases: 'followed by, after party, last entry, last orders' },
  openingHours: {
    phrases: `office hours, opening hours, business hours, store hours, opening times, hours of operation, box office,
      gallery hours, we are open, we're open, open daily, open 7 days, open mon, open monday, open tue, open tuesday,
      hours: mon, hours: monday, no parking`,
  },
  detail: {
    words: `rsvp register registration tickets admission entry bring dress attire wear ages parking refreshments
      byob deadline donation donations accessible wheelchair childcare passcode featuring speaker cancel reschedule
      notice arrive provided served fee fees`,
    phrases: `rain date, rain or shine, sign up, early bird, all ages, meeting id, free event, free food, free pizza,
      open to, to follow, special guest, special guests, guest speaker, keynote speaker, black tie`,
  },
  attraction: {
    words: `food drinks snacks pizza cake cakes cookies dessert desserts crafts vendors stalls raffles tombola trophies
      giveaways entertainment inflatables swag goodies certificates adults concessions refreshments tea coffee`,
    phrases: `live music, live band, live bands, beer garden, beer tent, bounce house, bouncy castle, petting zoo,
      cash bar, pay bar, open bar, full bar, licensed bar, face painting, photo booth, ice cream, family friendly,
      food truck, food trucks, happy hour, members only, pre-concert, pre-show`,
  },
  appointment: {
    phrases: `your appointment, next appointment, has an appointment, have an appointment, appointment reminder,
      appointment card, appointment date, appointment confirmation, appointment details, your next visit`,
  },
  wedding: { words: 'wedding marriage married weds', phrases: 'tie the knot, together with their families' },
  receipt: { words: 'total subtotal cashier', phrases: 'change due, sales tax, amount tendered' },
  notice: {
    phrases: `last seen, lost cat, lost dog, missing since, now hiring, we're hiring, we are hiring, help wanted,
      for rent, for lease, best before, nutrition facts, participants needed`,
  },
};
