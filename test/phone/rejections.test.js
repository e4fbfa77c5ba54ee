import { act, renderHook, waitFor } from '@testing-library/react-native';

import useAction from '../../src/components/common/useAction';
import useLoaded from '../../src/components/common/useLoaded';

describe.each([null, undefined])('a rejection with %s', (nothing) => {
    const work = () => Promise.reject(nothing);

    test('fails an action', async () => {
        const { result } = renderHook(useAction);
        await act(() => result.current.run(work));
        expect(result.current.error).toBeInstanceOf(Error);
    });

    test('fails a load', async () => {
        const { result } = renderHook(() => useLoaded('key', work));
        await waitFor(() => expect(result.current.error).toBeInstanceOf(Error));
    });
});
