/** Nouns that name a kind of event. */
export const EVENT_NOUNS = `
  activities agm anniversary assembly auction audition auditions awards ball banquet baptism barbecue barbeque bash
  bazaar bbq bee benefit bingo birthday blowout bonanza bonfire bonspiel bootcamp breakfast briefing brunch cabaret
  camp campout carnival caroling carolling carols ceilidh celebration celebrations ceremony challenge championship
  championships chat christening class classes classic cleanup codeathon colloquium comedy commemoration commencement
  competition con concert concerts conclave conference congress contest convention conversation convocation cookoff
  cookout course crawl cruise cup dance datathon day days debate dedication defense demo demonstration derby dialogue
  dinner disco discussion drive engagement ensemble eve evening event exhibit exhibition expedition expo extravaganza
  fair faire fayre feast fest festival festivities fete fiesta final finals fireworks formal forum fry fundraiser
  funeral gala game gamejam games gathering gig giveaway graduation groundbreaking hack hackathon hangout hike
  homecoming hunt hustings ideathon iftar inauguration induction infosession installfest invitational jam jamboree
  karaoke keynote kickoff launch lecture lessons luau lunch luncheon mahotsav marathon market masquerade masterclass
  match matinee meet meeting meetup meetups mela mitzvah mixer morning movie musical night nights oktoberfest olympiad
  opening orientation outing pageant panel pantomime parade party performance picnic playoffs pooja potluck premiere
  presentation prom protest puja quinceanera quiz race races raffle rally rave reading reception recital regatta
  rehearsal remembrance retreat reunion revival ride rodeo roundtable run sale screening scrimmage seminar seminars
  series service session sessions show showcase showdown shower showing singalong slam sleepover social soiree
  spectacular sprint storytime summit supper swap symposium tailgate talk talks tasting tour tournament tourney
  training triathlon trip trivia tryouts tutorial unconference utsav vigil walk walkathon webinar wedding week weekend
  workday workshop workshops yoga`;

/** Event names whose last word has another meaning alone. */
export const EVENT_PHRASES = `
  album release, record release, cd release, ep release, book release,
  open house, open mic, open studio, open studios, happy hour, coffee hour, social hour, meet and greet, meet & greet,
  clean up, clean-up, cook-off, cook off, kick-off, get together, get-together, meet up, meet-up, book club,
  trunk or treat, summer school, winter school, bible study, bible school, celebration of life, lunch and learn,
  lunch & learn, speaker series, speaker event, speaker session, call for papers, car wash, is turning, vs, q & a, 5 k, 10 k, flu clinic, vaccine clinic, vaccination clinic`;
