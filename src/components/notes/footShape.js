// A right foot seen from above, toes up. The other three views are this one,
// mirrored or not: a left sole has the same outline as a right top.
import {
  MET_HEADS,
  NAILS,
  TOE_TIPS,
  TOE_TOPS,
  WEB_SPACES,
} from '@footround/domain/notes/sites';

export const WIDTH = 226;
export const HEIGHT = 452;

// From the bunion joint, round each toe, to the little toe's joint.
const FOREFOOT = `M 25 190 C 16 168 18 145 25 127 C 28 119 31 112 31 104
  C 31 88 25 72 26 52 C 27 28 38 13 54 13 C 70 13 79 28 79 50
  C 79 68 75 84 77 100 C 78 106 84 106 85 100
  C 87 82 84 58 86 38 C 87 24 93 17 102 17 C 112 17 117 26 117 40
  C 117 60 113 82 113 100 C 113 105 118 106 119 101
  C 121 86 121 66 123 50 C 125 38 131 32 139 33 C 148 34 152 43 151 56
  C 150 74 145 94 144 110 C 144 115 148 116 150 112
  C 153 98 154 82 157 69 C 159 59 165 54 172 55 C 180 57 183 65 181 77
  C 179 94 174 110 172 125 C 172 130 176 131 178 127
  C 181 117 182 106 185 97 C 187 89 193 85 199 87 C 206 89 208 97 207 107
  C 206 122 202 134 203 150 C 204 162 206 172 204 188`;

const placed = (sites, points) =>
  sites.map((site, index) => ({
    site,
    x: points[index][0],
    y: points[index][1],
  }));

// prettier-ignore
export const VIEWS = {
  top: {
    title: 'Top',
    // Left open where the leg goes on.
    outline: `${FOREFOOT} C 201 222 191 258 184 296 C 181 314 177 328 177 344
      C 177 358 181 367 180 380 C 179 398 169 412 168 ${HEIGHT + 8}
      L 72 ${HEIGHT + 8} C 71 424 59 410 58 390 C 57 372 63 358 62 332
      C 59 272 40 226 25 190 Z`,
    lines: `M 40 76 Q 52 72 65 76 M 43 82 Q 52 79 62 82
      M 93 62 Q 100 59 108 62 M 94 67 Q 100 65 106 67
      M 128 74 Q 135 72 142 76 M 128 79 Q 134 78 140 81
      M 160 92 Q 166 91 172 95 M 187 120 Q 193 119 199 123
      M 55 128 C 59 190 76 262 94 338 M 100 132 C 103 196 114 268 120 338
      M 130 138 C 130 200 127 268 125 338 M 158 150 C 152 206 139 272 130 338
      M 182 168 C 172 216 150 278 135 338
      M 90 366 Q 119 357 148 368 M 98 377 Q 119 371 140 378
      M 67 375 Q 76 388 69 401 M 172 366 Q 164 377 170 389`,
    pads: [],
    sites: [
      ...placed(NAILS, [[53, 38], [102, 33], [138, 48], [170, 69], [196, 99]]),
      ...placed(TOE_TOPS, [[52, 79], [100, 68], [134, 80], [166, 98], [192, 126]]),
      ...placed(WEB_SPACES, [[81, 112], [116, 113], [146, 123], [173, 140]]),
      { site: '1st MTP joint', x: 39, y: 158 },
      { site: '5th MTP joint', x: 189, y: 180 },
      { site: 'Dorsum', x: 139, y: 214 },
      { site: 'Ankle', x: 124, y: 398 },
      { site: 'Dorsalis pedis', x: 94, y: 288, label: 'DP' },
      { site: 'Posterior tibial', x: 67, y: 414, label: 'PT' },
    ],
  },
  sole: {
    title: 'Sole',
    outline: `${FOREFOOT} C 201 220 193 250 187 285 C 182 315 176 345 174 375
      C 172 416 152 440 121 440 C 89 440 68 416 68 379
      C 68 346 73 320 67 285 C 60 245 38 220 25 190 Z`,
    lines: `M 37 88 Q 53 94 70 87 M 38 104 Q 54 110 71 105
      M 91 64 Q 100 67 110 64 M 91 94 Q 99 97 108 95
      M 126 77 Q 135 81 144 79 M 124 101 Q 131 105 140 104
      M 158 95 Q 165 99 173 98 M 154 116 Q 160 120 168 120
      M 183 126 Q 190 131 199 130
      M 62 226 C 104 232 132 256 130 286 C 128 314 104 328 80 336`,
    pads: [
      `M 33 52 C 33 32 42 21 53 21 C 65 21 72 33 72 52 C 72 71 65 82 53 82 C 41 82 33 71 33 52 Z`,
      `M 91 40 C 91 29 95 23 102 23 C 109 23 112 30 112 40 C 112 51 108 57 101 57 C 94 57 91 51 91 40 Z`,
      `M 128 53 C 129 44 133 39 138 39 C 144 40 147 46 146 56 C 145 66 141 71 135 71 C 129 70 127 63 128 53 Z`,
      `M 162 72 C 163 65 167 60 171 61 C 176 62 178 68 176 77 C 175 85 171 90 166 89 C 161 88 160 81 162 72 Z`,
      `M 189 102 C 190 96 193 92 197 93 C 202 94 203 99 202 107 C 201 115 198 120 193 119 C 188 118 187 110 189 102 Z`,
      `M 28 160 C 27 134 42 120 62 120 C 104 114 152 126 184 148 C 200 160 200 186 190 200
        C 176 218 146 208 116 204 C 96 201 84 208 66 206 C 42 203 29 184 28 160 Z`,
      `M 80 384 C 80 356 98 340 121 340 C 145 340 163 356 163 384 C 163 412 146 430 121 430 C 97 430 80 412 80 384 Z`,
    ],
    sites: [
      ...placed(TOE_TIPS, [[53, 48], [101, 39], [137, 54], [169, 75], [195, 106]]),
      ...placed(MET_HEADS, [[55, 160], [94, 151], [124, 156], [153, 165], [181, 179]]),
      { site: 'Arch', x: 97, y: 280 },
      { site: 'Lateral border', x: 167, y: 276 },
      { site: 'Heel', x: 121, y: 387 },
    ],
  },
};

/** Each nail's width, height and tilt in degrees, about its site. */
// prettier-ignore
export const NAIL_SIZES = [[32, 33, 0], [19, 20, 1], [18, 19, 6], [16, 17, 11], [14, 14, 12]];

export const isMirrored = (side, view) =>
  (side === 'left') === (view === 'top');

/** A view's sites as `{ site, x, y }`, where they fall on this foot. */
export const sitesOn = (side, view) =>
  VIEWS[view].sites.map(point =>
    isMirrored(side, view) ? { ...point, x: WIDTH - point.x } : point,
  );

/** The names of a view's sites, the nearest to a point first. */
export function sitesNear(side, view, { x, y }) {
  const distance = point => Math.hypot(point.x - x, point.y - y);
  return sitesOn(side, view)
    .sort((a, b) => distance(a) - distance(b))
    .map(point => point.site);
}
