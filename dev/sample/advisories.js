/** Invented advisories. Their line names and stop codes exist in the sample feed and in Honolulu's. */

/** `publishedTime` is local to Honolulu, and has no time of day where the heading shows none. */
export const SAMPLE_DISRUPTIONS = [
  {
    publishedTime: "2027-01-06T09:15",
    title: "Downtown - Beretania Street Bus Stop Closure",
    lineNames: ["40", "52"],
    stopCodes: ["437", "131"],
    description:
      "The stop at Beretania/Bishop (stop #437) is closed for sidewalk repairs. " +
      "Please board at King/Punchbowl (stop #131). This notice is sample data.",
  },
  {
    publishedTime: "2027-01-05T14:40",
    title: "Waikiki Road Work",
    lineNames: ["2", "8", "13"],
    stopCodes: ["151"],
    description:
      "One lane of Kuhio Avenue is closed near Seaside (stop #151). " +
      "Buses may run 10–15 minutes late until the day’s work ends. This notice is sample data.",
  },
  {
    publishedTime: "2027-01-04",
    title: "Sinclair Circle Repaving",
    lineNames: ["A LINE"],
    stopCodes: ["983"],
    description:
      "Buses board at the temporary sign at the entrance to Sinclair Circle (stop #983). " +
      "This notice is sample data.",
  },
  {
    publishedTime: "2027-01-02T06:00",
    title: "Heavy Rain Islandwide",
    lineNames: [],
    stopCodes: [],
    description: "Allow extra travel time on all routes. This notice is sample data.",
  },
];

export const SAMPLE_RIDER_ALERTS = [
  {
    publishedTime: "2027-01-03T10:30",
    title: "Waikiki Parade Detours",
    description: "Buses detour along Ala Wai Boulevard during the parade. This alert is sample data.",
    affectedLines: "2, 8, & 13",
    affectedAreas: "Waikiki, Kapahulu",
    dates: "Monday, January 18, 2027",
    time: "8:00 AM - 12:30 PM",
  },
  {
    publishedTime: "2026-12-28T15:00",
    title: "King Street Night Work",
    description: "Expect delays while crews repave King Street. This alert is sample data.",
    affectedLines: "1, 2, 40, & A LINE",
    affectedAreas: "Downtown, Chinatown",
    dates: "Until further notice",
    time: "8:00 PM - 4:00 AM",
  },
];
