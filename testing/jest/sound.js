/* eslint-env jest */
export default class Sound {
  static setCategory = jest.fn();
  static played = jest.fn();

  constructor(file, _folder, onLoad) {
    this.file = file;
    Promise.resolve(null).then(onLoad);
  }

  setCurrentTime() {
    return this;
  }

  play() {
    Sound.played(this.file);
  }
}
