import { exportSize, statedBox } from '../../engine/sizing';
import { measuredBoxLabel } from '../../kit/facts';
import { boxSize } from '../../utilities/format';
import useLoaded from '../common/useLoaded';
import { useStore } from '../projects/ProjectsProvider';

/** The export's bounding box as a `label` and `value`: measured once there is a kit, and until then its upper limit. */
export default function useExportBox(project) {
    const store = useStore();
    const { photo, params, output } = project;
    const kitFolder = output.state === 'ready' && output.folder;
    const { value: stats } = useLoaded(kitFolder, async () => kitFolder && store.builtStats(project));
    const size = exportSize(photo, params);
    return stats
        ? { label: 'Bounding box', value: measuredBoxLabel({ bbox: stats.bbox, heightMm: size.heightMm }) }
        : { label: 'Bounding box, up to', value: boxSize(statedBox(size)) };
}
