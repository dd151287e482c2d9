import { createContext, memo, use } from 'react';

/** Makes a frame that is not redrawn when only its children change, which a tick does to several. */
export default function steadyFrame(Frame) {
  const Children = createContext(null);
  const Steady = memo(Frame);
  const Slot = () => use(Children);
  const slot = <Slot />;

  return function SteadyFrame({ children, ...props }) {
    return (
      <Children value={children}>
        <Steady {...props}>{slot}</Steady>
      </Children>
    );
  };
}
