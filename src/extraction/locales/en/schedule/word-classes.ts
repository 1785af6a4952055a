import { GIVEN_NAMES } from './given-names';
import { PLACE_NAMES } from './place-names';
import type { WordClass } from '../../../schedule/text/segments/word-classes';

/** The whitespace-separated words of each class. */
export const WORD_CLASS_VOCABULARY: Record<WordClass, string> = {
  remark: `
    added admission allowed appointment attire available bring byob casual cost dress entry essential fee free hrs incl
    included including interpreted invitation invite left limited mandatory max min mins minutes necessary needed only
    onwards optional pending per permitting pg please prize prizes provided rated recommended refreshments required
    rsvp served sharp snacks sold subtitled tba tbc tbd tickets tix waitlist welcome wks`,
  qualifier: `
    acoustic adult adults advanced afternoon age aged ages all americana beginner beginners bluegrass blues boys
    callbacks central children closing country county covers day daytime district downtown early east eastside evening
    families family final first folk freshmen funk girls grade grades group indie intermediate junior juniors jv kids
    ladies last late level levels matinee members men midtown months morning motown new night north northside only
    open opening performance person pop preview public reggae region relaxed returning second senior seniors session
    sessions show sophomores soul south southside students teens third tribute u under uptown varsity ward west
    westside women year years youth yrs`,
  activity: `
    advice algebra analysis anatomy art arts assignment baking ballet basics basketball biology bowling boxing calculus career
    careers ceremonies chemistry chess circuits coding coffee communion cooking craft crafts dancing design drawing
    drinks due economics elections essay essentials eucharist evensong finance fitness football fun fundamentals gaming
    gardening geography golf health history homework how interview interviews intro introduction jazz lessons making management
    marketing mass math maths meditation music networking painting photography physics pilates pizza planning poetry
    practice prayer programming psychology remarks research resume review rock safety science skating skills soccer
    spin statistics stories story study swim swimming tea tennis time vespers volleyball volunteering what why worship
    writing zumba`,
  site: `
    aquarium arcade ave avenue baptist bay boardwalk bowl branch bridge canyon cellar cemetery chambers circle
    cloister corner cottage cove crossing ctr depot diamond dock dome downstairs downtown entrance esplanade exchange
    falls forest forum fountain gate gazebo grove gymnasium heath heights hill hills island junction landing lane
    lutheran makerspace methodist mezzanine mill mount orchard outdoors outside parish pitch place point pond porch
    precinct promenade quay reservoir ridge river riverfront riverside rm road rotunda salon shelter site springs st
    steps street suite tent township track upstairs valley waterfront wetlands wharf wood zone`,
  placeName: PLACE_NAMES,
  honorific: `
    bishop coach dame dr elder evangelist fr frau herr miss mme mr mrs ms pastor prof professor rabbi rev reverend sir`,
  clergy: 'bishop elder evangelist pastor rev reverend',
  givenName: GIVEN_NAMES,
  occupation: `
    advisor analyst architect artist assistant associate author consultant curator editor educator head historian
    instructor journalist librarian md moderator officer poet postdoc presenter specialist teacher writer`,
  courseSubject: `
    acc acct anth astr bio bioc biol bus busi chem cis cive cmpt comm comp cosc cpsc cs csc csci cse ece eco econ edu
    educ ee eecs elec engl engr fin geog geol hist info ling mat math mech mgmt mkt mktg mus nurs phar phil phy phys
    pols psy psyc psych soc soci span sta stat stats sysc`,
};
