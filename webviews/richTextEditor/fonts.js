// A web view cannot use the app's fonts, so the build embeds their bytes.
import regularBytes from '../../assets/fonts/Poppins-Regular.ttf';
import semiBoldBytes from '../../assets/fonts/Poppins-SemiBold.ttf';

document.fonts.add(new FontFace('Poppins', regularBytes));
document.fonts.add(new FontFace('Poppins', semiBoldBytes, {weight: 'bold'}));
