// One test file, because loading React Native and the doubles costs more than all the suites together.
import './startUp';
import './files';
import './sql';
import './images';
import './camera';
import './phoneCamera';
import './deviceLock';
import './share';
import './pickers';
import './cryptography';
import './wholeApp';
