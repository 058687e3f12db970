// The browser's own request timer ignores a fake clock, so it is put on one.
function timeRequestsByPageClock() {
  const {send} = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    window.askedWait = this.timeout;
    const timer = setTimeout(
      () => this.dispatchEvent(new Event('timeout')),
      this.timeout,
    );
    this.addEventListener('loadend', () => clearTimeout(timer));
    send.call(this, body);
  };
}

// A device's `prepare`: calls to `address` get no answer, and time out when the
// page's clock is moved on.
export const hangingCalls = address => async context => {
  await context.clock.install();
  await context.addInitScript(timeRequestsByPageClock);
  await context.route(address, () => {});
};

export const answerAgain = page =>
  page.context().unrouteAll({behavior: 'ignoreErrors'});
