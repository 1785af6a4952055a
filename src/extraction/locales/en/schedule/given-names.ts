/** Common given names that seldom start a title or a venue. */
export const GIVEN_NAMES = `
  aaron abdul abigail adam aditya adrian adriana ahmed aidan aisha akira alan albert alejandro alessandro alex
  alexander alexandra alexis ali alice alicia alison allison alyssa amanda amelia amir amit amy ana ananya anders
  andrea andreas andrew andy angela angelica anil anita anjali ann anna anne annie anthony antonio arjun arthur ashley
  ashok barb barbara barry becky ben benjamin bernard beth beverly bill bob brad brandon brenda brendan brett brian
  bridget brittany bruce bryan caitlin caleb cameron camille carl carla carlos carmen carol caroline carolyn carrie
  casey catherine cathy cecilia chad charles charlie cheryl chloe chris christina christine christopher cindy claire
  clara claudia cody colin connor courtney craig cynthia dan dana daniel danielle darren dave david debbie deborah
  deepak denise dennis derek diana diane diego dmitri dominic donald donna dorothy doug douglas duncan dylan eduardo
  edward eileen elaine eleanor elena eli elizabeth ella ellen emily emma emmanuel enrique eric erica erik erin esther
  ethan eugene eva evan evelyn fatima felix fernando fiona frances francesca francisco frank fred gabriel gabriela
  gail gareth gary gavin gemma geoff george gerald gillian giovanni gloria gordon grace graham greg gregory hannah
  harry hassan heather hector heidi helen henry hiroshi holly hugh hugo ian ibrahim imran ingrid irene isaac isabel
  isabella ivan jack jacob jacqueline jake james jamie jane janet janice jared jasmine jason javier jean jeff jeffrey
  jenna jennifer jenny jeremy jerry jesse jessica jill jim jing jo joan joanna joe joel john jon jonathan jordan jorge
  jose joseph josh joshua joyce juan judith judy julia julian julie justin kaitlyn karen karim karl kate katherine
  kathleen kathryn kathy katie kayla keith kelly ken kenji kenneth kerry kevin kim krishna kristen kumar kyle lakshmi
  larry lars laura lauren laurie leah leila leo leonard leslie liam lily linda lindsay lisa liz lori lorraine louis
  louise lucas lucy luis luke lydia lynn madeline malcolm manuel marcia marco marcus margaret maria marie marilyn
  mario mark marta martha martin mary matt matthew maureen maya meera megan meghan mei melanie melissa mia michael
  michelle miguel mike mohamed mohammed molly monica muhammad nadia nancy naomi natalie nathan neha neil nicholas nick
  nicola nicole nigel nikhil nina noah nora oliver olivia omar oscar owen pablo pamela paolo pat patricia patrick
  patty paul paula pedro peggy pete peter phil philip pierre priya rachel rafael rahul raj rajesh ramesh randy ravi
  raymond rebecca renee ricardo richard rick rita rob robert roberto robin roger rohan ron ronald rosa roy russell
  ruth ryan sally sam samantha samuel sandra sandy sanjay sara sarah scott sean sebastian sergio seth shannon sharon
  sheila shirley simon sofia sonia sophia sophie stacy stefan stephanie stephen steve steven stuart sue sunil suresh
  susan suzanne sylvia tamara tanya tara ted teresa terry theresa thomas tiffany tim timothy tina tobias toby todd tom
  tony tracy travis trevor tyler valerie vanessa veronica vicki victor vijay vikram vincent vivian walter wayne wei
  wendy william xavier yasmin yuki yusuf yvonne zach zachary zainab zoe`;
