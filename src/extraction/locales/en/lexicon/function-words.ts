export const FUNCTION_WORDS = `
  the a an this that these those my our your his her their its every each several next last
  i we you he she it they me us him them
  at on in for from to until through by with of about around between before after during into as
  and or but so if then because please except excluding
  is are was were be been will would can could should have has had do does don't not
  starting beginning ending`;

export const NAME_ABBREVIATIONS =
  'mr mrs ms dr prof rev sgt capt lt gov sr jr st mt ft vs appt dept approx etc inc tel ext';
