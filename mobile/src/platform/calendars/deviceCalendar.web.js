const KEEP_URL_MS = 60_000;

function download(name, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/calendar;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}

/** A browser cannot reach the device's calendar, so each run becomes one .ics file. */
export const deviceCalendar = {
  isFile: true,

  async open(program) {
    const { writeIcs } = await import('./icsFile.js');
    const steps = [];
    const collect = async (step) => {
      steps.push(step);
      return step.event.key;
    };
    return {
      save: collect,
      remove: collect,
      close: async () => download(`${program.congress.id}.ics`, writeIcs(steps, program.version)),
    };
  },
};
