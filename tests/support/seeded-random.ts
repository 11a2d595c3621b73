// Unit tests in app/ import it from here, because nothing in app/ may import dev/.
export { createSeededRandom } from '../../dev/seeded-random';
