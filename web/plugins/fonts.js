import {readFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {filesUnder, isTest} from '../../scripts/files.js';
import {readJson, root} from '../../scripts/run.js';

const ICONS = '@react-native-vector-icons/material-design-icons';
const LAST_LATIN_LETTER = 0x17f;

const read = file => readFileSync(path.join(root, file));

// The icons whose names stand as strings in the app or in Paper.
function iconsInUse() {
  const strings = new Set(
    filesUnder(
      'src',
      'rules',
      'node_modules/react-native-paper/lib/module/components',
    )
      .filter(file => file.endsWith('.js') && !isTest(file))
      .flatMap(
        file => String(read(file)).match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
      ),
  );
  const glyphs = readJson(
    'node_modules',
    ICONS,
    'glyphmaps/MaterialDesignIcons.json',
  );
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => strings.has(name)),
  );
}

function fontTags(family, href) {
  const attrs = {
    rel: 'preload',
    as: 'font',
    type: 'font/woff2',
    crossorigin: true,
    href,
  };
  const children = `@font-face{font-family:'${family}';src:url(${href});font-display:block}`;
  return [
    {tag: 'link', attrs, injectTo: 'head'},
    {tag: 'style', children, injectTo: 'head'},
  ];
}

// Declares both fonts in the page, cut down to the glyphs that the app draws.
// The whole icon font and its table of names weigh more than the app.
export function fonts() {
  const icons = iconsInUse();
  const latin = Array.from({length: LAST_LATIN_LETTER + 1}, (_, code) => code);
  const faces = [
    {
      family: 'MaterialDesignIcons',
      file: `node_modules/${ICONS}/fonts/MaterialDesignIcons.ttf`,
      text: String.fromCodePoint(...Object.values(icons)),
    },
    {
      family: 'Jersey10-Regular',
      file: 'src/assets/fonts/Jersey10-Regular.ttf',
      text: `${String.fromCodePoint(...latin)}–—−•…‘’“”`,
    },
  ];
  let tags;
  return {
    name: 'fonts',
    // The package's main entry would add the whole font to the build.
    config: () => ({
      resolve: {
        alias: [
          {find: new RegExp(`^${ICONS}$`), replacement: `${ICONS}/static`},
        ],
      },
    }),
    load: {
      filter: {id: /glyphmaps.MaterialDesignIcons\.json$/},
      handler: () => JSON.stringify(icons),
    },
    async renderStart() {
      tags = [];
      for (const {family, file, text} of faces) {
        const source = await subsetFont(read(file), text, {
          targetFormat: 'woff2',
        });
        const asset = this.emitFile({
          type: 'asset',
          name: `${family}.woff2`,
          source,
        });
        tags.push(...fontTags(family, `/${this.getFileName(asset)}`));
      }
    },
    transformIndexHtml: () => tags,
  };
}
