/** Nouns that name a kind of event. */
export const EVENT_NOUNS = `
  activities agm anniversary arangetram assembly auction audition auditions awards bakeoff ball banquet baptism
  barbecue barbeque barcamp bash bazaar bbq bee benefit bingo birthday blitz blowout bonanza bonfire bonspiel bootcamp
  brainstorm breakfast briefing brunch burlesque cabaret camp campout carnival caroling carolling carols carwash
  caucus ceilidh celebration celebrations ceremony challenge championship championships chat christening circus
  clambake class classes classic cleanup clearance codeathon colloquia colloquium comedy commemoration commencement
  competition con concert concerts conclave conference congress contest contests convention conversation convocation
  cookoff cookout cotillion course crawl cruise crusade cup dance datathon day days deathmatch debate dedication
  defense demo demonstration derby dialogue dinner disco discourse discussion drive eisteddfod elections engagement
  ensemble eve evening evensong event exhibit exhibition expedition expo exposition extravaganza fair faire fayre
  feast fest festival festivities fete fiesta filmfest final finals fireworks fling foray formal forum fry fundraiser
  fundraising funeral gala game gamejam games garba gathering gig giveaway graduation groundbreaking hack hackathon
  hangout hike hoedown homecoming hootenanny hunt hustings icebreaker ideathon iftar inauguration induction
  infosession installfest interviews investiture invitational jam jamboree jubilee karaoke keynote kickoff kirtan
  launch lecture lectures lessons luau lunch luncheon mahotsav marathon market masquerade masterclass masterclasses
  match matinee meet meeting meetings meetup meetups mela milonga mingle mitzvah mixer moot morning movie musical
  musicale networking night nights novena oktoberfest olympiad olympics opening operetta orientation outing pageant
  palooza panel pantomime parade parties party performance picnic pilgrimage playgroup playoffs playtest pooja posada
  potluck powwow premiere presentation prom protest puja quinceanera quiz race races raffle rally ramble rave reading
  readings reception recital regatta rehearsal remembrance rendezvous retreat reunion revel review revival revue ride
  roadshow roast rodeo roundtable run safari sale sangeet satsang scramble screening screenings scrimmage seder
  seminar seminars series service session sessions shindig shootout show showcase showdown shower showing singalong
  skillshare slam sleepover smackdown social soiree spectacle spectacular sprint storytime stroll summit supper swap
  symposia symposium tailgate talk talks taster tasting teardown telethon tour tournament tourney townhall training
  triathlon trip trivia tryouts tutorial unconference unveiling utsav valedictory vernissage vigil walk walkathon
  walkout walkthrough wassail webcast webinar webinars wedding week weekend workday workshop workshops yoga`;

/** Event names whose last word has another meaning alone. */
export const EVENT_PHRASES = `
  10 k, 5 k, a-thon, a night of, afternoon tea, album release, an evening of, an evening with, ask me anything,
  bake-off, bake off, battle of the bands, bible school, bible study, book club, book release, book signing,
  boot camp, call for papers, capture the flag, car wash, cd release, celebration of life, clean-up, clean up,
  coffee hour, cook-off, cook off, dance off, drop in session, ep release, escape room, face-off, face off,
  fireside chat, flu clinic, get-together, get together, happy hour, high tea, ice breaker, intro to, introduction to,
  is turning, kick-off, kick off, litter pick, lock-in, lunch & learn, lunch and learn, meet-up, meet & greet,
  meet and greet, meet the, meet up, open house, open mic, open studio, open studios, poetry circle, pop-up shop,
  pop up shop, public hearing, q & a, reading group, record release, repair cafe, ribbon cutting, round table,
  show & tell, show and tell, sing-along, sing along, sit-in, social hour, speaker event, speaker series,
  speaker session, spring school, story hour, story time, study break, study group, summer school, support group,
  teach-in, town hall meeting, tree lighting, trick or treat, trunk or treat, try-outs, try outs, vaccination clinic,
  vaccine clinic, vs, winter school, work party`;

/** Ends a coined name, or a name from which OCR has dropped a space. */
export const EVENT_SUFFIX = /(?:fest|festival|athon|palooza|conf|expo|camp|party|workshop|summit)$/;
