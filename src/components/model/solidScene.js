import {
    AmbientLight,
    Box3,
    BufferAttribute,
    BufferGeometry,
    DirectionalLight,
    Mesh,
    MeshLambertMaterial,
    OrthographicCamera,
    Scene,
    Sphere,
    Vector3,
    WebGLRenderer,
} from 'three';

import { meshPositions, meshStrips } from '../../engine/mesh';
import { triangleIndices } from '../../engine/strips';
import { palette } from '../../styles/theme';

const FRAME_MARGIN = 1.12;

/** The part of a canvas that three needs. Giving the context through getContext also suits an older expo-gl. */
const canvasFor = (gl) => ({
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener() {},
    removeEventListener() {},
    getContext: () => gl,
});

/** Draws the preview's mesh into an expo-gl context, only when asked. */
export function createSolidScene(gl) {
    const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
    const renderer = new WebGLRenderer({ canvas: canvasFor(gl) });
    renderer.setSize(width, height, false);
    renderer.setClearColor(palette.charcoal);

    const model = new Mesh(
        new BufferGeometry(),
        new MeshLambertMaterial({ color: palette.offWhite, flatShading: true }),
    );
    // Light that grazes the panel is what makes a relief of two millimetres read.
    const lamp = new DirectionalLight(palette.white, 2.6);
    lamp.position.set(-0.7, 0.6, 0.55);
    const scene = new Scene().add(model, lamp, new AmbientLight(palette.white, 0.35));
    const camera = new OrthographicCamera();
    let shownGrid;

    function show({ relief, params, size }) {
        const positions = meshPositions(relief, params);
        const grid = `${relief.gridW} ${relief.gridH}`;
        if (grid === shownGrid) {
            model.geometry.getAttribute('position').set(positions).needsUpdate = true;
        } else {
            model.geometry.dispose();
            model.geometry = new BufferGeometry()
                .setIndex(new BufferAttribute(triangleIndices(meshStrips(relief)), 1))
                .setAttribute('position', new BufferAttribute(positions, 3));
            shownGrid = grid;
        }
        // Known from the size, which spares three a pass over every vertex.
        const { x, y, z } = size.largestBox;
        model.geometry.boundingBox = new Box3(new Vector3(-x / 2, 0, 0), new Vector3(x / 2, y, z));
        model.geometry.boundingSphere = model.geometry.boundingBox.getBoundingSphere(new Sphere());
    }

    /** Frames the model as it is turned now, so a long strip fills the view as a square does. */
    function draw(yaw, pitch) {
        model.rotation.set(pitch, yaw, 0);
        const bounds = new Box3().setFromObject(model);
        const extent = bounds.getSize(new Vector3());
        const mmPerPixel = FRAME_MARGIN * Math.max(extent.x / width, extent.y / height);
        const [right, top] = [(mmPerPixel * width) / 2, (mmPerPixel * height) / 2];
        bounds.getCenter(camera.position).setZ(bounds.max.z + 1);
        // Android's depth buffer has 16 bits: a loose far plane would let the back show through a thin wall.
        Object.assign(camera, { left: -right, right, top, bottom: -top, near: 0, far: extent.z + 2 });
        camera.updateProjectionMatrix();
        renderer.render(scene, camera);
        gl.endFrameEXP();
    }

    function dispose() {
        model.geometry.dispose();
        model.material.dispose();
        renderer.dispose();
    }

    return { show, draw, dispose };
}
