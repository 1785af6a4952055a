/** Nouns that name a kind of event. */
export const EVENT_NOUNS = `
  agm anniversary assembly auction audition auditions awards ball banquet baptism barbecue barbeque bash bazaar bbq bee
  benefit bingo birthday blowout bonanza bonfire bootcamp breakfast briefing brunch cabaret camp campout carnival carols
  ceilidh celebration ceremony challenge championship championships chat christening class classes classic cleanup
  colloquium comedy commencement competition con concert conclave conference congress contest convention conversation
  convocation cookoff cookout course crawl cruise cup dance day days debate defense demo derby dinner disco discussion
  drive engagement ensemble eve evening event exhibit exhibition expo extravaganza fair faire fayre feast fest festival
  fete fiesta final finals fireworks formal forum fry fundraiser funeral gala game games gathering gig giveaway
  graduation hack hackathon hike homecoming hunt ideathon iftar invitational jam jamboree karaoke keynote kickoff launch
  lecture lessons luau lunch luncheon marathon market masquerade masterclass match meet meeting meetup mela mixer
  mitzvah morning movie musical night nights oktoberfest olympiad opening orientation pageant panel parade party
  performance picnic potluck premiere presentation prom protest quiz race raffle rally rave reading reception recital
  regatta rehearsal retreat reunion revival ride rodeo roundtable run sale screening seminar series service session
  sessions show showcase showdown shower slam social soiree spectacular storytime summit supper swap symposium tailgate
  talk talks tasting tour tournament training triathlon trip trivia tryouts tutorial utsav vigil walk walkathon webinar
  wedding week weekend workshop workshops yoga`;

/** Event names whose last word has another meaning alone. */
export const EVENT_PHRASES = `
  open house, open mic, open studio, open studios, happy hour, coffee hour, social hour, meet and greet, meet & greet,
  clean up, clean-up, cook-off, cook off, kick-off, get together, get-together, meet up, meet-up, book club,
  trunk or treat, summer school, winter school, bible study, bible school, celebration of life, lunch and learn,
  lunch & learn, speaker series, speaker event, speaker session, call for papers, car wash, is turning, vs, q & a, 5 k, 10 k, flu clinic, vaccine clinic, vaccination clinic`;
